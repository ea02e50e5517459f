export { getCalendarSummary, listCalendarLanes, listCalendarVisits } from './read';
