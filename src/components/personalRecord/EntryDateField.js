import { useController } from "react-hook-form";

import DateField from "../common/DateField";

/** A react-hook-form date or time input. Other props go to the DateField. */
const EntryDateField = ({ control, name, ...props }) => {
  const { field } = useController({ control, name });
  return <DateField value={field.value} onChange={field.onChange} {...props} />;
};

export default EntryDateField;
