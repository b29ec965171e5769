<resources>
    <string name="app_name">Backbearing</string>
    <string name="widget_initial_hint">Tap to open</string>

    <string name="sos_title">SOS</string>
    <string name="sos_description">Opens the SOS signal. It starts only when you start it.</string>
    <string name="sos_action">Open SOS</string>

    <string name="check_in_title">Check-in</string>
    <string name="check_in_description">The time left until you are due back.</string>
    <string name="check_in_empty">No check-in</string>
    <string name="check_in_empty_hint">Set a back-by time</string>
    <string name="check_in_back_by">Back by %1$s</string>
    <string name="check_in_due">Check in now</string>
    <string name="check_in_alarm_at">Alarm at %1$s</string>
    <string name="check_in_overdue">Overdue</string>
    <string name="check_in_overdue_since">Since %1$s</string>

    <string name="position_title">Position</string>
    <string name="position_description">Your last position, and when it was taken.</string>
    <string name="position_empty">No position yet</string>
    <string name="position_empty_hint">Open the app to get a fix</string>
    <string name="position_heading">Last position · %1$s</string>
    <string name="position_detail">Taken %1$s · %2$s</string>

    <string name="medical_id_title">Medical ID</string>
    <string name="medical_id_description">What a rescuer needs to know about you.</string>
    <string name="medical_id_empty">Medical ID is hidden</string>
    <string name="medical_id_empty_hint">Turn on Lock screen in the app</string>
    <string name="medical_id_hint">Tap for the full Medical ID</string>

    <!-- Shown only in the widget picker. -->
    <string name="preview_countdown">2:48:00</string>
    <string name="preview_back_by">Back by 5:30 PM</string>
    <string name="preview_coordinate">30U XC 99567 09427</string>
    <string name="preview_fix">Taken Oct 16, 2:42 PM · ±5 m</string>
    <string name="preview_medical_id">Blood type and allergies\nConditions and medications\nEmergency contacts</string>
</resources>
