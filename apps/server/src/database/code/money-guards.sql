-- It takes the booking's lock itself, so it holds even against a writer that forgot to.
create or replace function refuse_miscounted_payment() returns trigger language plpgsql as $$
declare
    booking record;
begin
    select total_cents, payment_mode into booking from bookings where id = new.booking_id for no key update;
    if (select sum(counted_cents) from payments where booking_id = new.booking_id) > booking.total_cents then
        raise check_violation using message = 'more than its total counts toward booking ' || new.booking_id;
    end if;
    if booking.payment_mode = 'group' and exists (
        select from shares s where booking_id = new.booking_id
        and amount_cents < (select sum(cents) from allocations where booking_id = s.booking_id and share_id = s.id)
    ) then
        raise check_violation using message = 'a share of booking ' || new.booking_id || ' is paid beyond its amount';
    end if;
    return null;
end $$;

create or replace trigger payments_stay_within_total after update of counted_cents on payments
    for each row execute function refuse_miscounted_payment();

create or replace function refuse_refund_beyond_payment() returns trigger language plpgsql as $$
begin
    if (select sum(amount_cents) from refunds where payment_id = new.payment_id)
        > (select case when paid_at is null then 0 else amount_cents end from payments where id = new.payment_id) then
        raise check_violation using message = 'refunds exceed what payment ' || new.payment_id || ' brought in';
    end if;
    return null;
end $$;

create or replace trigger refunds_stay_within_payment after insert or update of amount_cents on refunds
    for each row execute function refuse_refund_beyond_payment();
