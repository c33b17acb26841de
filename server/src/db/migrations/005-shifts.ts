export const shifts = /* sql */ `
  create table shifts (
    id uuid primary key default gen_random_uuid(),
    workspace_id uuid not null references workspaces on delete cascade,
    member_id uuid not null references members on delete cascade,
    date date not null,
    clock_in timestamptz not null,
    clock_out timestamptz
  );
`;
