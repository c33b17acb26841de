export const apple = /* sql */ `
  create table apple_tokens (
    id uuid primary key default gen_random_uuid(),
    user_id uuid references users on delete cascade,
    client_id text not null,
    token text not null,
    revoke_at timestamptz,
    attempts integer not null default 0,
    unique (user_id, client_id),
    check ((user_id is null) = (revoke_at is not null))
  );
  create index on apple_tokens (revoke_at) where revoke_at is not null;
`;
