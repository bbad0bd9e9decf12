/**
 * Returns whom the crew calls: the contact that an admin set, or else the admin who posted the
 * opportunity, or else an owner. An admin's own phone is included only when it is public.
 */
export async function getContact({ database }, { id: opportunityId, companyId, createdBy }) {
  const contact = await database('incidentContacts')
    .where({ opportunityId })
    .first('name', 'phone');
  if (contact) return contact;

  return database('companyAdmins')
    .join('users', 'users.id', 'companyAdmins.userId')
    .join('companies', 'companies.id', 'companyAdmins.companyId')
    .where({ companyId })
    .orderByRaw("users.id is not distinct from ? desc, role = 'owner' desc, users.id", [createdBy])
    .first(
      database.raw("coalesce(nullif(users.display_name, ''), companies.name) as name"),
      database.raw('case when users.phone_visible then users.phone end as phone'),
    );
}

export async function setContact(context, { id: opportunityId }, contact) {
  await context
    .database('incidentContacts')
    .insert({ ...contact, opportunityId })
    .onConflict('opportunityId')
    .merge();
}
