export const announcements = /* sql */ `
  create table announcements (
    id uuid primary key default gen_random_uuid(),
    workspace_id uuid not null references workspaces on delete cascade,
    body text not null
  );
`;
