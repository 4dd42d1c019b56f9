import { getFailure, type FailureCode } from './requestFailure';

export const failureMessages: Record<FailureCode, string> = {
  network: 'We can’t reach the server. Check your connection and try again.',
  timeout: 'The server took too long to answer. Try again.',
  internal: 'Something went wrong on our side. Try again in a moment.',
  storage_full: 'The server has no room for new files. Try again later.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',

  unauthenticated: 'You were signed out. Sign in again to continue.',
  invalid_credentials: 'That email and password don’t match.',
  email_taken: 'This email already has an account. Sign in instead.',
  email_not_verified: 'Confirm your email first.',
  invalid_email: 'That doesn’t look like an email address.',
  invalid_timezone: 'We don’t know that time zone. Pick another city.',
  password_too_short: 'Use at least 8 characters for the password.',
  password_too_long: 'That password is too long. Use a shorter one.',
  wrong_password: 'Your current password is not right.',
  wrong_code: 'That code is not right. Check the latest email.',
  code_attempts_exceeded: 'Too many wrong codes. Open the link in the email instead.',
  link_invalid: 'This link doesn’t work. Ask for a new one.',
  link_expired: 'This link has expired. Ask for a new one.',
  link_used: 'This link was already used. Ask for a new one.',

  not_member: 'You’re not a member of this workspace.',
  not_admin: 'Only a workspace admin can do that.',
  last_admin: 'Make someone else an admin first.',
  user_not_member: 'That person is no longer in this workspace.',

  not_creator: 'Only the person who created it can do that.',
  not_assignee: 'Only the responsible person can do that.',
  invalid_status_change: 'This task changed in the meantime, so that is no longer possible.',
  deadline_in_past: 'That time has already passed. Pick a new deadline.',
  too_many_watchers: 'A task can have up to 50 watchers.',
  already_rated: 'This task is already rated.',
  self_rating: 'You can’t rate a task that you assigned to yourself.',

  not_participant: 'You no longer have access to this chat or task.',
  not_sender: 'You can only change your own messages.',
  conversation_read_only: 'This person left the workspace, so the chat is read-only.',
  message_deleted: 'That message was deleted.',
  group_too_small: 'A group needs at least two other people.',
  group_too_large: 'A group can have up to 500 people.',
  too_many_reactions: 'This message can’t take more reactions.',

  file_too_large: 'Files can be up to 100 MB.',
  file_missing: 'The file is no longer on this phone. Delete this and attach it again.',
  duration_too_long: 'Voice messages can be up to 5 minutes, and videos up to 2.',
  invalid_media: 'We can’t read that photo or recording.',
  upload_offset_mismatch: 'The upload was interrupted. Try again.',
  upload_incomplete: 'The upload didn’t finish. Try again.',
  download_link_invalid: 'That download has expired. Open the file again.',
  doc_changed: 'Someone saved a newer version first. Yours is kept on this phone.',
  doc_too_large: 'This is too large to save. Remove some of it first.',

  not_found: 'That no longer exists.',
  id_conflict: 'That couldn’t be saved. Create it again.',
  body_too_large: 'That is too large to send.',
  invalid_request: 'Some of that isn’t valid. Check it and try again.',
  text_required: 'Enter some text first.',
  text_too_short: 'That text is too short.',
  text_too_long: 'That text is too long.',
};

export function getErrorMessage(error: unknown): string {
  return failureMessages[getFailure(error).code];
}
