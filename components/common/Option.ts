/** One choice of a picker, a sheet or a segmented control. */
export interface Option<Value> {
  value: Value;
  label: string;
}
