import type { ReactElement, ReactNode } from "react";
import { PremiumGate, type Benefit } from "../../Components/PremiumGate";

const BENEFITS: Benefit[] = [
  { icon: "archive-check-outline", text: "Every watch in one file, with its images and tags" },
  { icon: "cellphone-arrow-down", text: "Move your collection to a new phone" },
  { icon: "checkbox-multiple-marked-outline", text: "Restore everything, or only the watches you pick" },
];

export function BackupsGate({ children }: { children: ReactNode }): ReactElement {
  return (
    <PremiumGate feature="backups" icon="archive-outline" benefits={BENEFITS}>
      {children}
    </PremiumGate>
  );
}
