-- Each booking that holds its date has a row in taken_dates, whose key is why no date is sold twice.
create or replace function mirror_booking_to_taken_dates() returns trigger language plpgsql as $$
declare
    holds_date boolean := new.status in ('pending_payment', 'confirmed', 'completed') and new.postponed_until is null;
    held_until timestamptz := case new.status when 'pending_payment' then coalesce(new.checking_until, new.hold_until) end;
begin
    if tg_op = 'UPDATE' then
        if holds_date and new.date = old.date then
            update taken_dates set hold_until = held_until
            where vessel_id = old.vessel_id and date = old.date and booking_id = old.id;
            if found then
                return null;
            end if;
        end if;
        delete from taken_dates where vessel_id = old.vessel_id and date = old.date and booking_id = old.id;
    end if;
    if holds_date then
        insert into taken_dates (vessel_id, date, booking_id, hold_until) values (new.vessel_id, new.date, new.id, held_until);
    end if;
    return null;
end $$;

create or replace trigger bookings_take_dates
    after insert or update of status, date, hold_until, checking_until, postponed_until on bookings
    for each row execute function mirror_booking_to_taken_dates();
