appId: ${APP_ID}
---
- launchApp:
    clearState: true
    clearKeychain: true
    permissions:
      all: allow
- setLocation:
    latitude: 39.907
    longitude: 116.385
