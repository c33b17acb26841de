export const load = /* sql */ `
  -- An action's id is claimed before its workspace is locked, so the claim must lock no other row.
  alter table actions
    alter constraint actions_member_id_fkey deferrable initially deferred,
    alter constraint actions_user_id_fkey deferrable initially deferred;

  -- A deleted workspace leaves its tasks behind, until their history has been erased in batches.
  alter table task_defs
    alter workspace_id drop not null,
    drop constraint task_defs_workspace_id_fkey,
    add foreign key (workspace_id) references workspaces on delete set null;
`;
