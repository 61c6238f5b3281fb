# e2e/device-check.spec.ts follows these steps in a browser, so a label that changes fails there.
appId: ${APP_ID}
name: Check this device
---
- launchApp:
    clearState: true
- extendedWaitUntil:
    visible: No projects yet
    timeout: 60000
- tapOn: Settings
# On iOS a row is one element, whose label goes on with its hint.
- scrollUntilVisible:
    element: Check this device.*
    centerElement: true
- tapOn: Check this device.*
- tapOn: Start the check
- extendedWaitUntil:
    visible: Copy the report
    timeout: 900000
- takeScreenshot: device-check
- assertVisible: This device can analyse and export\.
