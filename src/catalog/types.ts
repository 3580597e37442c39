export type AgeBand = 'child' | 'teen' | 'adult' | 'older_adult';
export type Setting = 'home' | 'work' | 'school';
export type TileColor =
  'blue' | 'pink' | 'yellow' | 'green' | 'purple' | 'orange';

/** `image` and `audio` are file names in assets/catalog. */
export interface CatalogStep {
  text: string;
  image: string;
  audio: string;
}

export interface CatalogTask {
  key: string;
  title: string;
  spoken_text: string;
  category: string;
  synonyms: string[];
  age: AgeBand[];
  setting: Setting;
  image: string;
  audio: string;
  steps: CatalogStep[];
}

export interface CatalogCategory {
  key: string;
  name: string;
  tile: TileColor;
  synonyms: string[];
}

export interface RoutineItem {
  taskKey: string;
  /** HH:mm */
  suggestedTime?: string;
}

export interface Routine {
  title: string;
  description: string;
  /** The task whose picture represents the routine. */
  pictureTaskKey: string;
  age: AgeBand[];
  setting: Setting;
  items: RoutineItem[];
}
