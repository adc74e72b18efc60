import type { CommentInput } from '@bjnav/core/api';
import type { AppThunk } from '@/app/store';
import { commentDrafted } from '@/features/account/accountSlice';
import { commentsApi, postComment } from '@/services/api/comments';

export const sendComment =
  (input: CommentInput): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await postComment(input);
    dispatch(commentDrafted({ pointId: input.pointId, text: '' }));
    dispatch(commentsApi.util.invalidateTags(['comments']));
  };
