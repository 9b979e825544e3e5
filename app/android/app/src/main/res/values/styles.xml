<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/accent</item>
        <item name="colorAccent">@color/accent</item>
    </style>
</resources>
