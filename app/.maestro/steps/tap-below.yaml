appId: ${APP_ID}
---
- scrollUntilVisible:
    element:
      id: ${ID}
- tapOn:
    id: ${ID}
