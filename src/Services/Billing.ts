export type BillingResult =
  | { status: "owned"; purchaseToken: string }
  /** `notOwned` answers a query; `refused` is a purchase that was cancelled or declined. */
  | { status: "notOwned" | "pending" | "refused" | "unavailable" | "offline" };

export interface Billing {
  getEntitlement(): Promise<BillingResult>;
  buy(): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
}
