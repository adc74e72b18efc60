appId: ${APP_ID}
---
- runFlow: fresh-start.yaml
- tapOn: { id: map-search }
# Maestro types only ASCII on Android.
- inputText: wangfujing
- tapOn: { id: search-result, index: 0 }
- assertVisible: { id: route-option }
- takeScreenshot: route
- tapOn: { id: route-go }
- tapOn: { id: sheet-confirm }
- assertVisible: { id: trip-instruction }
