export const actions = /* sql */ `
  alter table actions drop constraint actions_pkey;
  alter table actions
    add user_id uuid references users on delete cascade,
    alter member_id drop not null,
    alter result drop not null,
    add constraint one_actor check ((member_id is null) <> (user_id is null)),
    add unique (member_id, id);
  create unique index on actions (user_id, id) where user_id is not null;
`;
