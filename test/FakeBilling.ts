import type { Billing, BillingResult } from "../src/Services/Billing";

/** A store that sells premium for nothing. */
export class FakeBilling implements Billing {
  isPremium = false;
  isOffline = false;
  /** What the next purchases end in. */
  purchaseStatus: BillingResult["status"] = "owned";

  async getEntitlement(): Promise<BillingResult> {
    if (this.isOffline) return { status: "offline" };
    return this.isPremium ? { status: "owned", purchaseToken: "test-purchase-token" } : { status: "notOwned" };
  }

  async buy(): Promise<BillingResult> {
    if (this.isOffline) return { status: "offline" };
    if (this.purchaseStatus !== "owned") return { status: this.purchaseStatus };
    this.isPremium = true;
    return this.getEntitlement();
  }

  restore(): Promise<BillingResult> {
    return this.getEntitlement();
  }
}
