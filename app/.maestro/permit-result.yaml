appId: ${APP_ID}
name: 'acceptance 9 and 10: a result notification opens the application, whose reminder is set for 09:00'
---
- runFlow: steps/fresh-start.yaml
- runFlow: steps/add-visiting-car.yaml
- runFlow: { file: steps/tap-below.yaml, env: { ID: permit-card } }
- tapOn: { id: to-register }
- tapOn: { id: email }
- inputText: maestro-${Date.now()}@example.com
- tapOn: { id: password }
- inputText: correct horse
- runFlow: { file: steps/tap-below.yaml, env: { ID: sign-in-submit } }
- tapOn: { id: upload-vehicles }
- runFlow: { file: steps/tap-below.yaml, env: { ID: permit-card } }
- tapOn: { id: link-prompt-action }
- tapOn: { id: link }
# iOS asks before it opens a sign-in page.
- tapOn: { text: Continue, optional: true }
- tapOn: .*Allow linking.*

- tapOn: { id: new-application }
- runFlow: { file: steps/tap-below.yaml, env: { ID: submit-application } }
- runFlow: { file: steps/tap-below.yaml, env: { ID: stand-in-approve } }
- tapOn: { id: back }
- runFlow: steps/pull-down-notifications.yaml
- tapOn: '.*Entry permit: Approved.*'
- assertVisible: { id: permit-detail-screen }

- runFlow: { file: steps/tap-below.yaml, env: { ID: reminder-toggle } }
- assertVisible: .*09:00.*
