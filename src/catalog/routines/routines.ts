import { HOME_ROUTINES } from './home';
import { SCHOOL_ROUTINES } from './school';
import { WORK_ROUTINES } from './work';

export const ROUTINES = [
  ...HOME_ROUTINES,
  ...SCHOOL_ROUTINES,
  ...WORK_ROUTINES,
];
