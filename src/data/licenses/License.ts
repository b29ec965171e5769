export interface License {
  name: string;
  /** One line that names the licence. */
  summary: string;
  text: string;
}
