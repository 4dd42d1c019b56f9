/** UTF-16 offsets, as in `String.slice` and a TextInput selection; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}
