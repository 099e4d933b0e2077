/** An entry of `assets/licences.json`. */
export interface LicensedLibrary {
  readonly name: string;
  readonly version: string;
  /** The licence's short name, such as "MIT". */
  readonly licence: string;
  readonly text: string;
}
