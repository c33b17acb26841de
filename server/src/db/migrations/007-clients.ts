export const clients = /* sql */ `
  alter table workspaces add for_clients boolean not null default false;
`;
