import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Formats "2027-01" as "January 2027", in every time zone. */
export function formatMonth(month: string, pattern = 'MMMM yyyy'): string {
  return format(parseISO(month), pattern);
}
