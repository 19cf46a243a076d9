import { useLocale } from "../../hooks/useLocale";
import { formatQuantity } from "../../utils/documentText";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import ItemRow from "./ItemRow";

const getDispensedBadge = (dispensed, t) => {
  if (typeof dispensed !== "boolean") return null;
  return dispensed
    ? { label: t("documents.medicines.dispensed"), tone: "success", icon: "check" }
    : { label: t("documents.medicines.notDispensed") };
};

const MedicineList = ({ items }) => {
  const locale = useLocale();
  return (
    <Section title={locale.t("documents.medicines.title")}>
      <RowGroup>
        {items.map((item, index) => (
          <ItemRow
            key={index}
            name={item.medicineName}
            badge={getDispensedBadge(item.dispensed, locale.t)}
            lines={[
              { icon: "clock-outline", text: item.dose, variant: "body", color: "text" },
              { icon: "package-variant-closed", text: formatQuantity(item, locale) },
            ]}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default MedicineList;
