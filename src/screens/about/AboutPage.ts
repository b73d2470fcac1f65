export interface AboutSection {
  title: string;
  paragraphs?: string[];
  /** Rows of a term and its explanation, shown after the paragraphs. */
  entries?: { term: string; detail: string }[];
}

export interface AboutPage {
  /** The title of the sheet. */
  name: string;
  headline: string;
  summary: string;
  sections: AboutSection[];
}
