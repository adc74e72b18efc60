import { commentInputSchema, COMMENTS_PER_PAGE, feedbackInputSchema } from '@bjnav/core/api';
import { type Endpoints, type MemberCall, nextId, nowIso, type PublicCall, refuse } from './endpoint';
import { FIXED_POINT } from './records';

export const readingEndpoints: Endpoints<PublicCall> = {
  'GET /comments'({ data, query }) {
    const shown = data.comments.flatMap((comment) => {
      const author = data.accounts.find(({ user }) => user.uid === comment.uid && !user.deletionRequestedAt);
      return author && comment.pointId === query.get('pointId') ? { ...comment, nickname: author.user.nickname } : [];
    });
    const rest = shown.slice(shown.findIndex(({ id }) => id === query.get('before')) + 1);
    const next = rest.length > COMMENTS_PER_PAGE ? rest[COMMENTS_PER_PAGE - 1].id : null;
    return { comments: rest.slice(0, COMMENTS_PER_PAGE), next };
  },
};

export const writingEndpoints: Endpoints<MemberCall> = {
  'POST /comments'({ data, account: { user }, body }) {
    const comment = { ...commentInputSchema.parse(body), id: nextId(), uid: user.uid, createdAt: nowIso() };
    if (comment.pointId !== FIXED_POINT.id) refuse(404, 'no_such_point');
    data.comments.unshift(comment);
    return { comment: { ...comment, nickname: user.nickname } };
  },
  'POST /feedback'({ data, account: { user }, body }) {
    const input = feedbackInputSchema.parse(body);
    data.feedback.push(input);
    return { feedback: { pointId: null, ...input, id: nextId(), uid: user.uid, createdAt: nowIso() } };
  },
};
