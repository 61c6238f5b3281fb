# The system's own dialog, which opens once the reel is written. Android labels its button SAVE.
appId: ${APP_ID}
---
- extendedWaitUntil:
    visible: Save
    timeout: 900000
- takeScreenshot: save-dialog
- tapOn: Save
