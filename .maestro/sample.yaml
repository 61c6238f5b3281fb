# e2e/firefox.spec.ts follows these steps in a browser, so a label that changes fails there.
appId: ${APP_ID}
name: The sample, from analysis to export
---
- launchApp:
    clearState: true
- extendedWaitUntil:
    visible: No projects yet
    timeout: 60000
- tapOn: Try a sample match
- extendedWaitUntil:
    visible: Game range
    timeout: 60000

# The first minute, which has three rallies.
- repeat:
    times: 6
    commands:
      - tapOn: Ten seconds on
- tapOn: Mark end
- takeScreenshot: game-range
- tapOn: Analyse
- extendedWaitUntil:
    visible: Star rally 2
    timeout: 900000
- takeScreenshot: review

# A reel of the second.
- tapOn: Star rally 2
- tapOn: Filter
- tapOn: Starred
- tapOn: Export
- takeScreenshot: export
- tapOn:
    text: Export MP4
    enabled: true
- runFlow: system/save-dialog.yaml
- extendedWaitUntil:
    visible: Your reel is ready
    timeout: 120000
- takeScreenshot: finished
- assertVisible: Saved as .*
