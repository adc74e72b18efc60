appId: ${APP_ID}
name: 'acceptance 6: a preview plays, and its button returns to idle'
---
- runFlow: steps/fresh-start.yaml
- tapOn: { id: tab-settings }
# Listen: a turn is announced in Chinese.
- tapOn: { id: voice-preview, index: 0, waitToSettleTimeoutMs: 200 }
- assertVisible: Stop the preview of .*
- extendedWaitUntil:
    notVisible: Stop the preview of .*
    timeout: 10000
