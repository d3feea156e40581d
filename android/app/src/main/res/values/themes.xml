<resources>
    <!-- Always dark, so that a system dialog never lights up a dark room. -->
    <style name="Base.Theme.Duskdial" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:colorBackgroundFloating">@color/dialog_background</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:navigationBarColor">@android:color/transparent</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:windowBackground">@android:color/black</item>
    </style>

    <style name="Theme.Duskdial" parent="Base.Theme.Duskdial" />
</resources>
