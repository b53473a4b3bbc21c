ALTER TABLE "payment_sessions" drop column "folded_plate";--> statement-breakpoint
ALTER TABLE "payment_sessions" ADD COLUMN "folded_plate" text GENERATED ALWAYS AS (translate(plate, 'OQÒÓÔÕÖØŐΟОILÌÍÎÏĪİŁΙІZŹŻŽΖЗSŚŞŠȘЅBΒВÀÁÂÃÄÅĀĂĄΑАÇĆČСÐĎĐÈÉÊËĒĖĘĚΕЕĞΗНЈΚКΜМÑŃŇΝΡРŘŤȚΤТÙÚÛÜŪŮŰΧХÝΥУ', '0000000000011111111111222223555555888AAAAAAAAAAACCCCDDDEEEEEEEEEEGHHJKKMMNNNNPPRTTTTUUUUUUUXXYYY')) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "permits" drop column "folded_plate";--> statement-breakpoint
ALTER TABLE "permits" ADD COLUMN "folded_plate" text GENERATED ALWAYS AS (translate(plate, 'OQÒÓÔÕÖØŐΟОILÌÍÎÏĪİŁΙІZŹŻŽΖЗSŚŞŠȘЅBΒВÀÁÂÃÄÅĀĂĄΑАÇĆČСÐĎĐÈÉÊËĒĖĘĚΕЕĞΗНЈΚКΜМÑŃŇΝΡРŘŤȚΤТÙÚÛÜŪŮŰΧХÝΥУ', '0000000000011111111111222223555555888AAAAAAAAAAACCCCDDDEEEEEEEEEEGHHJKKMMNNNNPPRTTTTUUUUUUUXXYYY')) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "whitelist_entries" drop column "folded_plate";--> statement-breakpoint
ALTER TABLE "whitelist_entries" ADD COLUMN "folded_plate" text GENERATED ALWAYS AS (translate(plate, 'OQÒÓÔÕÖØŐΟОILÌÍÎÏĪİŁΙІZŹŻŽΖЗSŚŞŠȘЅBΒВÀÁÂÃÄÅĀĂĄΑАÇĆČСÐĎĐÈÉÊËĒĖĘĚΕЕĞΗНЈΚКΜМÑŃŇΝΡРŘŤȚΤТÙÚÛÜŪŮŰΧХÝΥУ', '0000000000011111111111222223555555888AAAAAAAAAAACCCCDDDEEEEEEEEEEGHHJKKMMNNNNPPRTTTTUUUUUUUXXYYY')) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "payment_sessions_plate_index" ON "payment_sessions" USING btree ("operator_id","folded_plate","paid_until");--> statement-breakpoint
CREATE INDEX "permits_plate_index" ON "permits" USING btree ("operator_id","folded_plate");--> statement-breakpoint
CREATE INDEX "whitelist_entries_plate_index" ON "whitelist_entries" USING btree ("operator_id","folded_plate");
