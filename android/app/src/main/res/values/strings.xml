<resources>
    <string name="app_name">Duskdial</string>
    <string name="background_task_channel_name">Alarm upkeep</string>
    <string name="background_task_title">Checking your alarms</string>
    <string name="fallback_alarm_channel_name">Backup alarm</string>
    <string name="fallback_alarm_title">Alarm</string>
    <string name="fallback_alarm_body">Unlock your phone and open Duskdial to snooze.</string>
    <string name="fallback_alarm_stop">Stop</string>
    <string name="portal_channel_name">Remote</string>
</resources>
