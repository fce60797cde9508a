import { findChromium } from './chromium';

process.exitCode = findChromium() ? 0 : 1;
