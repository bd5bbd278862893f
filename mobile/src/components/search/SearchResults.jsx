import { parseBarcode } from "@cartellino/domain/barcode";
import { useNavigation } from "@react-navigation/native";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { RowGroup } from "@/components/common/Card";
import { DataCredit } from "@/components/common/DataCredit";
import { Icon } from "@/components/common/Icon";
import { Row } from "@/components/common/Row";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { SkeletonRows } from "@/components/feedback/Skeleton";
import { CardList } from "@/components/layout/CardList";
import { SectionTitle } from "@/components/layout/Headers";
import { ProductThumbnail } from "@/components/product/ProductThumbnail";
import { useLocale } from "@/contexts/LocaleContext";
import { useProductSearch } from "@/hooks/queries/useProducts";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import { capitalizeText, joinDetails } from "@/utils/formatting";

function ReferenceSuggestions({ references, onSelect }) {
  const { t } = useLocale();
  return (
    <>
      <SectionTitle title={t("search.references.title")} />
      <SecondaryText>{t("search.references.message")}</SecondaryText>
      <RowGroup>
        {references.map((reference) => (
          <Row
            key={reference.barcode}
            leading={<ProductThumbnail product={reference} />}
            title={reference.name}
            subtitle={joinDetails(reference.brand, reference.barcode)}
            trailing={<Icon name="plus-circle-outline" color="primary" />}
            onPress={() => onSelect(reference)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function SearchResults({ text, categoryId, renderProduct }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const { query, items, firstPage } = useProductSearch(text, categoryId);
  // Offline, the results of earlier text would stay for good and pass for an answer.
  const page = query.isPlaceholderData && query.isPaused ? undefined : firstPage;
  const hasReferences = page?.references.length > 0;

  const openForm = (params) =>
    requireSignIn("contribute", () => navigation.navigate("ProductForm", params));
  const { barcode } = parseBarcode(text);
  const addAction = {
    icon: "plus",
    label: t("product.add"),
    onPress: () =>
      openForm({ draft: barcode ? { barcode } : { name: capitalizeText(text), categoryId } }),
  };

  const correction = page?.correctedQuery && (
    <SecondaryText>
      {t("search.correction")} <AppText variant="chip">{page.correctedQuery}</AppText>
    </SecondaryText>
  );
  const emptyState = hasReferences ? (
    <SecondaryText>{t("search.empty.title")}</SecondaryText>
  ) : (
    <EmptyState icon="magnify" {...t("search.empty")} action={addAction} />
  );
  const footer = page && (
    <>
      {hasReferences && (
        <ReferenceSuggestions
          references={page.references}
          onSelect={(draft) => openForm({ draft, notice: "prefilled" })}
        />
      )}
      {hasReferences && <Button variant="tonal" {...addAction} />}
      {(hasReferences || items.some(({ isImported }) => isImported)) && (
        <DataCredit source="products" />
      )}
    </>
  );
  return (
    <CardList
      items={page ? items : []}
      renderRow={renderProduct}
      pagedQuery={query}
      scrollKey={`${categoryId} ${text}`}
      header={correction}
      empty={
        page ? (
          emptyState
        ) : (
          <QueryFallback query={query} skeleton={<SkeletonRows rowCount={6} pictureSize={52} />} />
        )
      }
      footer={footer}
    />
  );
}
