<resources>
    <!-- Android 8's GPU renderer omits a glyph taller than its font cache, as a clock digit can be. -->
    <bool name="is_hardware_accelerated">false</bool>
</resources>
