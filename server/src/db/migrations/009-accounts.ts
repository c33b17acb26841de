export const passwordsAndWithdrawals = /* sql */ `
  alter table users
    add former_temporary_hash text,
    add password_reset_at timestamptz;

  alter table sign_in_attempts drop constraint sign_in_attempts_pkey;
  alter table sign_in_attempts
    add kind text not null default 'signIn',
    add user_id uuid references users on delete cascade,
    alter username drop not null,
    alter address drop not null;
  update sign_in_attempts
    set kind = 'amongNamesakes', address = replace(address, ' among namesakes', '')
    where address like '% among namesakes';
  update sign_in_attempts
    set kind = 'passwordChange', user_id = users.id, username = null, address = null
    from users
    where address = 'changing their password' and username = users.id::text;
  -- What is left of these belongs to deleted logins.
  delete from sign_in_attempts where address = 'changing their password';
  alter table sign_in_attempts
    alter kind drop default,
    add constraint one_subject check ((username is null) <> (user_id is null));
  create unique index on sign_in_attempts
    (kind, coalesce(username, user_id::text), coalesce(address, ''));
  create index on sign_in_attempts (user_id) where user_id is not null;

  update workspaces set created_by = null
    where not exists (
      select from members where workspace_id = workspaces.id and user_id = created_by and active);

  alter table announcements add withdrawn_at timestamptz;
`;
