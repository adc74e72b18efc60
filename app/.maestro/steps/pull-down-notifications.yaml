appId: ${APP_ID}
---
- swipe: { start: '25%, 0%', end: '25%, 70%' }
