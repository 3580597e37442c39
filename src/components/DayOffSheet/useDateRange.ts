import { useState } from 'react';
import { addDays } from '../../domain/time';

const MAX_DAY_COUNT = 31;

interface DateRange {
  firstDate: string;
  lastDate: string;
  maximumDate: string;
  /** The dates of the range that are not yet days off. */
  newDates: string[];
  setFirstDate(date: string): void;
  setLastDate(date: string): void;
}

function findFirstPresentDate(today: string, absenceDates: string[]): string {
  let date = today;
  while (absenceDates.includes(date)) {
    date = addDays(date, 1);
  }
  return date;
}

/** The range of a new absence. It is one day until a later last date is chosen. */
export function useDateRange(today: string, absenceDates: string[]): DateRange {
  const [chosenFirstDate, setFirstDate] = useState(() =>
    findFirstPresentDate(today, absenceDates),
  );
  const [chosenLastDate, setLastDate] = useState<string | null>(null);
  // The chosen date becomes a past date when the sheet is open at midnight.
  const firstDate = chosenFirstDate < today ? today : chosenFirstDate;
  const allowedDates = Array.from({ length: MAX_DAY_COUNT }, (_, index) =>
    addDays(firstDate, index),
  );
  const lastDate =
    allowedDates.find(date => date === chosenLastDate) ?? firstDate;
  return {
    firstDate,
    lastDate,
    maximumDate: addDays(firstDate, MAX_DAY_COUNT - 1),
    newDates: allowedDates.filter(
      date => date <= lastDate && !absenceDates.includes(date),
    ),
    setFirstDate,
    setLastDate,
  };
}
