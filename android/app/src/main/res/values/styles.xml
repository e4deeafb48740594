<resources>
    <!-- Always dark. From Android 12, the launch screen is the icon on windowBackground. -->
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="colorAccent">@color/accent</item>
    </style>
</resources>
