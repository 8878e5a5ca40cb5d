import { openAuthSessionAsync } from 'expo-web-browser';
import type { ConsentBrowser } from '../consent-browser.ts';

export const deviceConsentBrowser: ConsentBrowser = { open: openAuthSessionAsync };
