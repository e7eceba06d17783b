import type { Billing, BillingResult } from "../src/Services/Billing";

/** A store that sells premium for nothing. */
export class FakeBilling implements Billing {
  isPremium = false;
  isOffline = false;
  isAvailable = true;
  /** What the next purchases end in. */
  purchaseStatus: BillingResult["status"] = "owned";
  /** A payment was started and has not cleared. Setting `isPremium` clears it. */
  private hasPendingPayment = false;

  async getEntitlement(): Promise<BillingResult> {
    if (!this.isAvailable) return { status: "unavailable" };
    if (this.isOffline) return { status: "offline" };
    if (this.isPremium) return { status: "owned", purchaseToken: "test-purchase-token" };
    return { status: this.hasPendingPayment ? "pending" : "notOwned" };
  }

  async buy(): Promise<BillingResult> {
    if (!this.isAvailable || this.isOffline) return this.getEntitlement();
    this.hasPendingPayment = this.purchaseStatus === "pending";
    if (this.purchaseStatus !== "owned") return { status: this.purchaseStatus };
    this.isPremium = true;
    return this.getEntitlement();
  }

  restore(): Promise<BillingResult> {
    return this.getEntitlement();
  }
}
