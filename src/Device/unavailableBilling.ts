import type { Billing, BillingResult } from "../Services/Billing";

const reportUnavailable = async (): Promise<BillingResult> => ({ status: "unavailable" });

/** No billing library is part of the app. docs/releasing.md says what replaces this before a store release. */
export const unavailableBilling: Billing = {
  getEntitlement: reportUnavailable,
  buy: reportUnavailable,
  restore: reportUnavailable,
};
