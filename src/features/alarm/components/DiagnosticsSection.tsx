import type { ReactNode } from "react";

import { Card } from "../../../components/Card";
import { ScrollPane } from "../../../components/ScrollPane";
import { DiagnosticsList } from "./DiagnosticsList";
import { DiagnosticsSummary } from "./DiagnosticsSummary";

export function DiagnosticsSection(): ReactNode {
  return (
    <ScrollPane>
      <Card>
        <DiagnosticsSummary />
      </Card>
      <DiagnosticsList />
    </ScrollPane>
  );
}
