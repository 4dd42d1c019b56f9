/** Chromium reads only the last `--disable-features`, so this repeats Playwright's own list. */
const playwrightFeatureNames = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

/** For every page, these start two more processes, which cost about as much as loading the app. */
const extraProcessFeatureNames = [
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

export const chromiumArguments = [
  `--disable-features=${[...playwrightFeatureNames, ...extraProcessFeatureNames].join()}`,
];
