appId: ${APP_ID}
name: 'acceptance 11: with notifications denied, the reminder leads to the system settings'
---
- launchApp:
    clearState: true
    permissions:
      notifications: deny
- runFlow: steps/add-visiting-car.yaml
- runFlow: { file: steps/tap-below.yaml, env: { ID: hold-permit } }
- tapOn: { id: save-permit }
- scrollUntilVisible:
    element: { id: reminder-toggle }
# Android counts a permission as refused only once it has asked.
- repeat:
    times: 2
    while: { notVisible: .*Permission needed.* }
    commands:
      - tapOn: { id: reminder-toggle }
      - tapOn: Don.t allow
- assertVisible: .*Permission needed.*
- tapOn: { id: reminder-toggle }
- assertNotVisible: { id: tab-vehicles }
- assertVisible: .*Notifications.*
