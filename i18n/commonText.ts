export const COMMON_TEXT = {
  appName: "KitGlass",
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  done: "Done",
  demoWatermark: "DEMO",
  createAircraftPrompt: "Create an aircraft in Settings",
  goToSettings: "Go to Settings",
  pages: { flight: "Flight display", engine: "Engine panel", settings: "Settings" },
  pageSelector: "Page",
  crash: {
    appTitle: "KitGlass stopped working",
    formatPageTitle: (pageName: string) => `${pageName} stopped working`,
    appDetail: "Fly by your primary instruments.\nYour aircraft and settings are still saved.",
    pageDetail: "Fly by your primary instruments.\nSwipe to use the other pages.",
    retry: "Try again",
  },
} as const;
