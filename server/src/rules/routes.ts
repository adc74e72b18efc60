import { type RulebookData, rulebookSchema } from '@bjnav/core/rules';
import { type Routes, UNCHECKED_REPLY } from '../http/routes';

export const ruleRoutes: Routes = async (app, { context }) => {
  app.get(
    '/rotation',
    {
      ...UNCHECKED_REPLY,
      schema: { summary: 'The zones, rules, tail rotation and holidays', response: { 200: rulebookSchema } },
    },
    // As stored, so that the app also learns of a rule that this release cannot read.
    () => JSON.parse(context.reference.current.rulesJson) as RulebookData,
  );
};
