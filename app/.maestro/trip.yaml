appId: ${APP_ID}
name: 'acceptance 1, 4 and 5: a guest drives muted, and End stops background location'
---
- runFlow: steps/start-trip.yaml
- tapOn: { id: trip-mute }
- assertVisible: Unmute
- takeScreenshot: muted-before
# Listen: nothing is spoken on this stretch. The panel differs between the two pictures.
- travel:
    points: ['39.907,116.385', '39.907,116.400']
    speed: 20
- assertVisible: { id: trip-instruction }
- takeScreenshot: muted-after

- pressKey: Home
- runFlow: steps/pull-down-notifications.yaml
- runFlow:
    when: { platform: Android }
    commands:
      - assertVisible: Location is in use until the trip ends.
# On iOS, look for the live activity and the location indicator in this picture, and for neither in the next.
- takeScreenshot: during-trip
- runFlow: steps/return-to-app.yaml
- tapOn: { id: trip-end }
- assertVisible: { id: map-search }

- pressKey: Home
- runFlow: steps/pull-down-notifications.yaml
- extendedWaitUntil:
    notVisible: Location is in use until the trip ends.
    timeout: 2000
- takeScreenshot: after-end
- runFlow: steps/return-to-app.yaml
