import { Injectable } from '@angular/core';
import type { Fix } from '#types/door/door';

/** With no signal, a first fix from the satellites takes this long. */
const TIMEOUT_MS = 45_000;
const FRESH_MS = 15_000;

/** The phone's position, one fix at a time and only while the app is in use. */
@Injectable({ providedIn: 'root' })
export class PhoneLocation {
  async isAllowed(): Promise<boolean> {
    try {
      const { Geolocation } = await import('@capacitor/geolocation');
      const { location, coarseLocation } = await Geolocation.checkPermissions();
      return location === 'granted' || coarseLocation === 'granted';
    } catch {
      // Location is switched off, or the browser cannot say.
      return false;
    }
  }

  /** The system asks for its permission if it must. Null if that is refused, or no fix comes. */
  async fix(): Promise<Fix | null> {
    try {
      const { Geolocation } = await import('@capacitor/geolocation');
      const { coords } = await Geolocation.getCurrentPosition({
        enableHighAccuracy: true,
        timeout: TIMEOUT_MS,
        maximumAge: FRESH_MS,
      });
      return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
    } catch {
      return null;
    }
  }
}
