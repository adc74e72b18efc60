appId: ${APP_ID}
---
- pressKey: Home
- launchApp: { stopApp: false }
