import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppDialog, DialogText } from "../../../components/AppDialog";
import { ListCard, RowDivider } from "../../../components/Card";
import { Chevron, Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { PaneRow } from "../../../components/ScrollPane";
import { joinDetails } from "../../../core/i18n/joinDetails";
import licenses from "../../../generated/licenses.json";

type LicensedPackage = (typeof licenses.packages)[number];

export function LicenseListScreen(): ReactNode {
  const { t } = useTranslation();
  const [openPackage, setOpenPackage] = useState<LicensedPackage | null>(null);

  return (
    <Screen title={t("settings.about.licenses")}>
      <PaneRow>
        <ListCard>
          <FlashList
            data={licenses.packages}
            keyExtractor={({ name }) => name}
            ItemSeparatorComponent={RowDivider}
            renderItem={({ item }) => (
              <Row
                title={item.name}
                description={joinDetails([item.version, item.license])}
                trailing={<Chevron />}
                onPress={() => setOpenPackage(item)}
              />
            )}
          />
        </ListCard>
      </PaneRow>
      {openPackage && (
        <AppDialog
          title={openPackage.name}
          dismissLabel={t("common.close")}
          onDismiss={() => setOpenPackage(null)}
        >
          <DialogText>
            {t("settings.about.licensedUnder", { license: openPackage.license })}
          </DialogText>
          {openPackage.paragraphIndexes.map((paragraphIndex, index) => (
            <DialogText key={index}>{licenses.paragraphs[paragraphIndex]}</DialogText>
          ))}
        </AppDialog>
      )}
    </Screen>
  );
}
