appId: ${APP_ID}
---
- tapOn: { id: tab-vehicles }
- tapOn: { id: add-vehicle }
- tapOn: { id: province }
- tapOn: 冀.*
- tapOn: { id: plate-input }
- inputText: A12345
- tapOn: { id: save-vehicle }
