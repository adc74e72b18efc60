import {
  type CommentInput,
  type CommentPage,
  commentPageSchema,
  type CommentReply,
  commentReplySchema,
} from '@bjnav/core/api';
import { api } from './base';
import { callAsMember } from './memberCall';

export const commentsApi = api.enhanceEndpoints({ addTagTypes: ['comments'] }).injectEndpoints({
  endpoints: (build) => ({
    comments: build.infiniteQuery<CommentPage, string, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: ({ next }) => next },
      providesTags: ['comments'],
      query: ({ queryArg: pointId, pageParam: before }) => ({
        url: '/comments',
        params: { pointId, before },
        schema: commentPageSchema,
      }),
    }),
  }),
});

export const postComment = (data: CommentInput): Promise<CommentReply> =>
  callAsMember({ method: 'POST', url: '/comments', data, schema: commentReplySchema });
