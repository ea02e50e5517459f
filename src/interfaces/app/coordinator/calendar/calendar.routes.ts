import type { Routes } from '@angular/router';
import { CalendarPage } from './calendar-page';

export default [{ path: '', component: CalendarPage }] satisfies Routes;
