-- A card that the sandbox reviews, and money that it returns by itself.
alter table sandbox_charges add column submitted_at timestamptz;
alter table sandbox_refunds add column unasked boolean not null default false;
create index sandbox_refunds_by_charge on sandbox_refunds (payment_id);

-- An acquirer's callback names a charge by the acquirer's own id.
create index payments_by_gateway_ref on payments (provider_ref, gateway) where provider_ref is not null;
